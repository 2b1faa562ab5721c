const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The flag covers all that the folder holds. It is set at every launch, since file operations can reset it.
const EXCLUDE_DATA_FOLDER = `    do {
      var dataFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("farbeam", isDirectory: true)
      var backupValues = URLResourceValues()
      backupValues.isExcludedFromBackup = true
      try FileManager.default.createDirectory(at: dataFolder, withIntermediateDirectories: true)
      try dataFolder.setResourceValues(backupValues)
    } catch {
      NSLog("Could not exclude Farbeam's data from backups: %@", error.localizedDescription)
    }`;

/** Keeps trips and clips out of iCloud. expo-file-system has no call for it. */
module.exports = function withBackupExclusion(config) {
    return withAppDelegate(config, (mod) => {
        if (mod.modResults.language !== 'swift') {
            throw new Error(
                'The backup exclusion needs an AppDelegate in Swift.',
            );
        }

        mod.modResults.contents = CodeGenerator.mergeContents({
            anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
            comment: '//',
            newSrc: EXCLUDE_DATA_FOLDER,
            offset: 0,
            src: mod.modResults.contents,
            tag: 'farbeam-backup-exclusion',
        }).contents;

        return mod;
    });
};
