import { buildWebApp } from '../buildApp';

buildWebApp();
