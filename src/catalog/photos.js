import { sortedBy } from "../utils/collections";

// An observation's `photos` map each photo's id to when it was added. Its files are attachments.

export const MOST_PHOTOS = 10;
export const MAX_PHOTO_BYTES = 20e6;

/** Each photo has a JPEG in both folders, with a longer side of at most this many pixels. */
export const PHOTO_FOLDERS = { photos: 2048, thumbnails: 256 };

export const photoPath = (id, folder = "photos") => `${folder}/${id}.jpg`;

export const photoPaths = (id) =>
  Object.keys(PHOTO_FOLDERS).map((folder) => photoPath(id, folder));

/** Oldest first. */
export const photoIdsOf = (entry) =>
  entry?.photos
    ? sortedBy(Object.keys(entry.photos), (id) => Date.parse(entry.photos[id]))
    : [];

/** The photos that an entry has and that `next`, which replaces it, lacks. */
export const droppedPhotoIds = (entry, next) =>
  photoIdsOf(entry).filter((id) => !next.photos?.[id]);
