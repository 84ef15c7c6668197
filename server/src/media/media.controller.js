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

import { CurrentUser } from '../auth/auth.decorators.js';
import { IdParam } from '../http/http.decorators.js';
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
  @HttpCode(HttpStatus.OK)
  @Bind(CurrentUser(), Req())
  uploadPhoto(user, request) {
    return this.uploadService.receivePhoto(user, request);
  }

  @Post('files')
  @HttpCode(HttpStatus.OK)
  @Bind(CurrentUser(), Req())
  uploadInspectionFile(user, request) {
    return this.uploadService.receiveInspectionFile(user, request);
  }

  @Get('photos/:id')
  @Bind(CurrentUser(), IdParam())
  downloadPhoto(user, id) {
    return this.downloadService.openPhoto(user, id);
  }

  @Get('files/:id')
  @Bind(CurrentUser(), IdParam())
  downloadInspectionFile(user, id) {
    return this.downloadService.openInspectionFile(user, id);
  }
}
