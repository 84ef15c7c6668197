import { createRequire } from 'node:module';

import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

const { version } = createRequire(import.meta.url)('../../package.json');

/** Serves `GET /openapi.json`. The document is built at the first request. */
export function serveOpenApiDocument(application, publicUrl) {
  const header = new DocumentBuilder()
    .setTitle('Rondalog API')
    .setVersion(version)
    .addServer(publicUrl)
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  const createDocument = () => SwaggerModule.createDocument(application, header);
  SwaggerModule.setup('openapi', application, createDocument, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
