const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_STATEMENTS = `    var documentsUrl = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/**
 * iCloud would otherwise keep downloads and queued photos after the app has wiped them.
 * expo-file-system has no option for this.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function excludeDocumentsFromBackup(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const appDelegate = appDelegateConfig.modResults;
    appDelegate.contents = CodeGenerator.mergeContents({
      src: appDelegate.contents,
      newSrc: SWIFT_STATEMENTS,
      tag: 'exclude-documents-from-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
};
