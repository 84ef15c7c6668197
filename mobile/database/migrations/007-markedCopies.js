export const MARKED_COPIES = 'ALTER TABLE photos ADD COLUMN originalPhotoId TEXT;';
