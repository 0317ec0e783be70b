export const photos = {
  photos: {
    title: 'Photos ({{used}} of {{max}})',
    photo: 'Photo',
    take: 'Take photo',
    library: 'Library',
    open: 'Photo {{number}} of {{total}}',
    remove: 'Remove photo {{number}}',
    previous: 'Previous photo',
    next: 'Next photo',
    cameraDenied: 'The camera is not allowed. Choose a photo from the library instead.',
    libraryDenied: 'Photos are not allowed on this phone. You can go on without them.',
    unreadable: 'That photo could not be read or stored. Try another.',
    unavailable: 'It needs a connection, or has not arrived yet',
    toArrive: 'Still to arrive',
  },
} as const;
