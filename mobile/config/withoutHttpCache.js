const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';
const NO_CACHE = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)\n';

/** iOS would keep every request's URL in a cache of its own, out of reach of "Erase everything". */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(ANCHOR)) throw new Error("Expo's AppDelegate has changed: update withoutHttpCache.js.");
    if (!contents.includes(NO_CACHE)) project.modResults.contents = contents.replace(ANCHOR, NO_CACHE + ANCHOR);
    return project;
  });
