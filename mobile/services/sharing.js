import Share from 'react-native-share';

export const sharing = {
  shareText: ({ subject, message }) => Share.open({ subject, message, failOnCancel: false }),
};
