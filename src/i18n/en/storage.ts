// Storage and data, in English.
export const storage = {
  title: 'Storage and data',
  onMobileData: 'Download by itself on mobile data',
  kinds: {
    image: 'Photos',
    voice: 'Voice messages',
    video: 'Videos',
    document: 'Documents',
  },
  onWifi: 'The rest wait for a tap. On Wi-Fi, photos and voice messages always download.',
  tapToDownload: 'Tap to download',
  total: 'Chats’ files on this phone: {{size}}',
  empty: 'No chat has files on this phone.',
  clearTitle: 'Free {{size}}?',
  clearHelp:
    'The messages stay. While you are in the chat, its files download again when you open them.',
};
