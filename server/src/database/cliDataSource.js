// The TypeORM CLI loads this file for `npm run migration:generate`.
import { DataSource } from 'typeorm';

import { parseDatabaseUrl } from '../config/config.js';
import { getDataSourceOptions } from './dataSource.js';

export default new DataSource(getDataSourceOptions(parseDatabaseUrl(process.env)));
