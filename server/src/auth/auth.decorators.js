import { createParamDecorator, SetMetadata } from '@nestjs/common';

export const IS_PUBLIC_KEY = 'isPublic';

/** Exempts a controller or a route from AuthGuard, which protects all others. */
export const Public = () => SetMetadata(IS_PUBLIC_KEY, true);

/** Binds a parameter to the `{ id, teamId, role }` that AuthGuard verified. */
export const CurrentUser = createParamDecorator(
  (data, context) => context.switchToHttp().getRequest().user,
);
