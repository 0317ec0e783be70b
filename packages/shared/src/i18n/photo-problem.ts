/** Why a photo was not attached, in the app and the portal. */
export const photoProblem = {
  heic: 'This browser cannot open HEIC photos. Export it as a JPEG, or attach it in Safari. An iPhone takes JPEGs once you choose Settings, Camera, Formats, Most Compatible.',
  notAPicture: 'That file could not be read as a photo. Try another.',
  notStored: 'That photo could not be stored. Free some space and try again.',
} as const;
