import { applyDecorators, HttpStatus } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOperation, ApiParam, ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

const errorSchema = z.object({ statusCode: z.int(), errorCode: z.string(), message: z.string() });

/**
 * Swagger reads the schemas of `Body({ schema })` and `Query({ schema })` only from a method that has
 * the parameter types which TypeScript would emit.
 */
function declareParameterTypes(target, key, descriptor) {
  const types = Array.from({ length: descriptor.value.length }, () => Object);
  Reflect.defineMetadata('design:paramtypes', types, target, key);
}

/**
 * Describes a route in the OpenAPI document. Its successful reply has `status` and either JSON that
 * matches the zod `schema`, a file with one of `mimeTypes`, or no body.
 */
export function ApiRoute(summary, { status = HttpStatus.OK, schema, mimeTypes } = {}) {
  const fileEntries = mimeTypes?.map((mimeType) => [
    mimeType,
    { schema: { type: 'string', format: 'binary' } },
  ]);
  const body = fileEntries
    ? { content: Object.fromEntries(fileEntries) }
    : { standardSchema: schema };
  return applyDecorators(
    declareParameterTypes,
    ApiOperation({ summary }),
    ApiResponse({ status, description: 'Success', ...body }),
    ApiResponse({ status: 'default', description: 'Error', standardSchema: errorSchema }),
  );
}

/** Describes the `:id` that IdParam reads. */
export function ApiIdParam() {
  return ApiParam({ name: 'id', schema: { type: 'string', format: 'uuid' } });
}

/** Describes a multipart body with the fields of the zod `fieldsSchema` and a part named "file". */
export function ApiUpload(fieldsSchema) {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      standardSchema: fieldsSchema.extend({ file: z.string().meta({ format: 'binary' }) }),
    }),
  );
}
