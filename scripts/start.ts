import { APP_FOLDER, buildWebApp } from './build-web';
import { serveStandIn } from './serve-stand-in';

buildWebApp();
void serveStandIn({ appFolder: APP_FOLDER }, 'localhost');
