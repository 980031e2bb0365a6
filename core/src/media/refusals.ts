import type { RefusalTable } from '../shared/refusals';

export const mediaRefusals = {
  file_too_large: [413, 'The file is over the size limit.'],
  photo_too_many_pixels: [413, 'The photo has more than 25 megapixels.'],
  file_empty: [415, 'The file is empty.'],
  photo_format: [415, 'A photo must be a JPEG, PNG or WebP file.'],
  photo_damaged: [415, 'The photo is cut off or damaged. Take it again.'],
  uploads_busy: [429, 'Too many uploads are waiting. Retry shortly.'],
} as const satisfies RefusalTable;
