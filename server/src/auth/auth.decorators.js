import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const IS_PUBLIC_KEY = 'isPublic';

/** Exempts a controller or a route from AuthGuard, which protects all others. */
export const Public = () => applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiSecurity({}));

/** Binds a parameter to the `{ id, teamId, role, sessionId }` that AuthGuard verified. */
export const CurrentUser = createParamDecorator(
  (data, context) => context.switchToHttp().getRequest().user,
);
