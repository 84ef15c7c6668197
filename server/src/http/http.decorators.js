import { createParamDecorator, NotFoundException } from '@nestjs/common';
import { idField } from '@rondalog/domain/sync/fields.js';

/** Binds a parameter to the route's `:id` in lower case. Throws a 404 unless it is a UUID. */
export const IdParam = createParamDecorator((data, context) => {
  const result = idField.safeParse(context.switchToHttp().getRequest().params.id);
  if (!result.success) {
    throw new NotFoundException('id: must be a UUID');
  }
  return result.data;
});
