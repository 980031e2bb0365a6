export const foodSafety = {
  errors: {
    module_off:
      'Food safety is switched off at this location. The owner can switch it on.',
    corrective_note_required:
      'This is outside the allowed range. Add a note on what you did about it.',
    equipment_retired:
      'A manager retired this equipment before the reading was taken.',
    range_invalid: 'The lowest temperature must be below the highest.',
  },
};
