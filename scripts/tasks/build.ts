import { buildWebApp } from '../buildApp';
import { bundleServer } from '../bundleServer';

buildWebApp();
bundleServer();
