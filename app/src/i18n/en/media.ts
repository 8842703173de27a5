export const mediaErrors = {
  media_unavailable: 'That upload is no longer available. Add the file again.',
};
