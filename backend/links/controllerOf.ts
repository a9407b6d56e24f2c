import type { FastifyRequest } from 'fastify';
import { bearerToken } from '../http/access';
import { Refusal } from '../refusal';
import type {
  Connections,
  KnownController,
} from '../services/barriers/connections';

/** The controller whose key a hub's request bears. */
export function controllerOf(
  request: FastifyRequest,
  connections: Connections,
): KnownController {
  const key = bearerToken(request);
  const controller = key && connections.withKey(key);
  if (!controller)
    throw new Refusal(401, 'unknown_key', 'No controller has this key');
  return controller;
}
