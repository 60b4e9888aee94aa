// React Native's OkHttp has no ping and no timeouts, and aborting an HTTP/2 call leaves its
// connection in use. So after a signal drop every retry would wait on the same dead socket.
import { CodeGenerator, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

// Aborting an HTTP/1.1 call closes its socket, and an idle socket is gone before the next retry.
// A ping would instead end a slow upload, since it queues behind the photo's bytes.
const CLIENT_FACTORY = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .connectionPool(okhttp3.ConnectionPool(5, 4L, java.util.concurrent.TimeUnit.SECONDS))
        .build()
    }`;

export function addClientFactory(mainApplication: string): string {
  const { contents } = CodeGenerator.mergeContents({
    src: mainApplication,
    newSrc: CLIENT_FACTORY,
    tag: 'android-http',
    comment: '//',
    anchor: /^\s*super\.onCreate\(\)\s*$/,
    offset: 1,
  });
  const [, afterFactory = '', ...afterOthers] = contents.split('setOkHttpClientFactory');
  if (afterOthers.length > 0) {
    throw new Error('MainApplication already sets an OkHttp client factory. Merge the two.');
  }
  if (!afterFactory.includes('loadReactNative(')) {
    throw new Error('MainApplication must set the OkHttp client factory before loadReactNative.');
  }
  return contents;
}

const withAndroidHttp: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = addClientFactory(mod.modResults.contents);
    return mod;
  });

export default withAndroidHttp;
