import { buildAppConfig } from '@rondalog/mobile/app.config.js';

export default function getDevAppConfig() {
  const appConfig = buildAppConfig('../mobile/assets');
  return {
    ...appConfig,
    platforms: [...appConfig.platforms, 'web'],
    web: { bundler: 'metro', favicon: appConfig.icon },
  };
}
