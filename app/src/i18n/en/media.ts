export const media = {
  photo: 'Photo',
  addPhoto: 'Add photo',
  viewPhoto: 'View photo {{number}}',
  removePhoto: 'Remove photo {{number}}',
  unavailable: 'Photo not available',
  uploading: 'Uploading…',
  picker: {
    title_one: 'Add a photo',
    title_other: 'Add up to {{count}} photos',
    sources: { camera: 'Take a photo', library: 'Choose from library' },
    useInterrupted_one: 'Use the photo from just now',
    useInterrupted_other: 'Use the {{count}} photos from just now',
    denied: {
      camera:
        "Lintel isn't allowed to use your camera. Allow it in Settings, or go on without a photo.",
      library:
        "Lintel isn't allowed to see your photos. Allow it in Settings, or go on without a photo.",
    },
    failed: {
      camera: "Couldn't take a photo. Try again, or choose one from your library.",
      library: "That file isn't a photo that Lintel can read. Choose a JPEG, PNG or WebP image.",
    },
    overLimit_one: 'There was room for one photo, so only the first was added.',
    overLimit_other: 'There was room for {{count}} photos, so only the first {{count}} were added.',
  },
  gallery: {
    position: '{{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
  },
};

export const mediaErrors = {
  media_unavailable: 'That upload is no longer available. Add the file again.',
};
