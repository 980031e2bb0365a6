export const foodSafety = {
  errors: {
    module_off:
      'Maisto sauga šiame padalinyje išjungta. Ją įjungti gali savininkas.',
    corrective_note_required:
      'Temperatūra neatitinka normos. Parašykite, kokių veiksmų ėmėtės.',
    equipment_retired:
      'Vadovas šį įrenginį pažymėjo kaip nenaudojamą dar prieš matavimą.',
    range_invalid: 'Žemiausia temperatūra turi būti mažesnė už aukščiausią.',
  },
};
