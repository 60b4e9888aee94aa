import { APP_FOLDER, buildWebApp } from './build-web';
import { serveStandIn } from './serve-stand-in';

buildWebApp(process.env.COMPANY_SETTINGS ?? '');
void serveStandIn({ appFolder: APP_FOLDER }, 'localhost');
