import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Req,
} from '@nestjs/common';
import { uploadResponseSchema } from '@rondalog/domain/sync/messages.js';
import { fileUploadSchema, MIME_TYPES, photoUploadSchema } from '@rondalog/domain/sync/uploads.js';

import { CurrentUser } from '../auth/auth.decorators.js';
import { IdParam } from '../http/http.decorators.js';
import { ApiIdParam, ApiRoute, ApiUpload } from '../openapi/openapi.decorators.js';
import { DownloadService } from './download.service.js';
import { UploadService } from './upload.service.js';

@Controller()
@Dependencies(UploadService, DownloadService)
export class MediaController {
  constructor(uploadService, downloadService) {
    this.uploadService = uploadService;
    this.downloadService = downloadService;
  }

  @Post('photos')
  @ApiRoute('Upload a photo', { schema: uploadResponseSchema })
  @ApiUpload(photoUploadSchema)
  @HttpCode(HttpStatus.OK)
  @Bind(CurrentUser(), Req())
  uploadPhoto(user, request) {
    return this.uploadService.receivePhoto(user, request);
  }

  @Post('files')
  @ApiRoute('Upload a signature or a report', { schema: uploadResponseSchema })
  @ApiUpload(fileUploadSchema)
  @HttpCode(HttpStatus.OK)
  @Bind(CurrentUser(), Req())
  uploadInspectionFile(user, request) {
    return this.uploadService.receiveInspectionFile(user, request);
  }

  @Get('photos/:id')
  @ApiRoute('Download a photo', { mimeTypes: [MIME_TYPES.photo] })
  @ApiIdParam()
  @Bind(CurrentUser(), IdParam())
  downloadPhoto(user, id) {
    return this.downloadService.openPhoto(user, id);
  }

  @Get('files/:id')
  @ApiRoute('Download a signature or a report', {
    mimeTypes: [MIME_TYPES.signature, MIME_TYPES.report],
  })
  @ApiIdParam()
  @Bind(CurrentUser(), IdParam())
  downloadInspectionFile(user, id) {
    return this.downloadService.openInspectionFile(user, id);
  }
}
