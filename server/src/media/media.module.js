import { Module } from '@nestjs/common';

import { DownloadService } from './download.service.js';
import { MediaController } from './media.controller.js';
import { MediaStorageService } from './mediaStorage.service.js';
import { UploadService } from './upload.service.js';

@Module({
  controllers: [MediaController],
  providers: [MediaStorageService, UploadService, DownloadService],
  exports: [MediaStorageService],
})
export class MediaModule {}
