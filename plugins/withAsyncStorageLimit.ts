import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises the size limit of AsyncStorage's Android database, which is 6 MB by default. */
const withAsyncStorageLimit: ConfigPlugin<{ limitMegabytes: number }> = (config, options) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(options.limitMegabytes),
    );
    return modConfig;
  });

export default withAsyncStorageLimit;
