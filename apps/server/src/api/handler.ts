import type { CallName, CallReply } from '@fleet-tyres/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Backend } from '../services/backend';
import type { Caller, Stored } from '../services/change';
import type { ROUTES, RouteName } from './routes';

type RouteOf<Name extends RouteName> = (typeof ROUTES)[Name];

/** A route's arguments, checked and tidied, with the request that they came in. */
type Exchange<Name extends RouteName> = {
  [Part in Extract<keyof RouteOf<Name>, 'params' | 'query' | 'body'>]: z.output<RouteOf<Name>[Part]>;
} & { request: FastifyRequest; reply: FastifyReply };

/** A route that needs a token is given its caller, and any other the backend. */
type Handler<Name extends RouteName> = (
  context: RouteOf<Name>['roles'] extends null ? Backend : Caller,
  exchange: Exchange<Name>,
) => Promise<Name extends CallName ? Stored<CallReply<Name>> : unknown>;

export type Handlers<Names extends RouteName = RouteName> = { [Name in Names]: Handler<Name> };
