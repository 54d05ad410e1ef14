import Bowser from 'bowser';

/** `name` labels this browser in the list of signed-in devices. */
export function describeDevice() {
  const { browser, os, platform } = Bowser.parse(navigator.userAgent);
  return {
    name: [browser.name || 'Browser', os.name].filter(Boolean).join(' on '),
    isMobile: platform.type === 'mobile' || platform.type === 'tablet',
  };
}
