// Notifications and their settings, in English.
export const notifications = {
  title: 'Notifications',
  withoutPreview: 'Tap to see what is new.',
  previews: 'Show previews',
  previewsHelp: 'Notifications say what a message holds.',
  denied: 'This phone does not let Istikan show notifications.',
};
