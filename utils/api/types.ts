import type { components, paths } from './schema';

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'patch';

/** The route templates that accept `Method`. */
export type ApiRoute<Method extends HttpMethod> = {
  [Route in keyof paths]: paths[Route][Method] extends { responses: unknown } ? Route : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Content } }
  ? Content
  : undefined;

export type ApiResponse<
  Route extends keyof paths,
  Method extends HttpMethod,
> = paths[Route][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type ApiBody<
  Route extends keyof paths,
  Method extends HttpMethod,
> = paths[Route][Method] extends { requestBody?: infer Request } ? JsonContent<Request> : undefined;

export type ApiParameters<
  Route extends keyof paths,
  Method extends HttpMethod,
> = paths[Route][Method] extends { parameters: { path?: infer Path; query?: infer Query } }
  ? { path?: Path; query?: Query }
  : never;

export type User = ApiResponse<'/me', 'get'>;
export type Membership = User['memberships'][number];
export type Centre = Membership['centre'];
export type Permission = Membership['permissions'][number];
