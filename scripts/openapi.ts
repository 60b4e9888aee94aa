import * as z from 'zod';

import * as listItems from '@/libs/ap/list-items';
import * as schemas from '@/libs/ap/schemas';
import { MAX_LIST_VALUES, MAX_RECEIPT_BYTES } from '@/libs/rules/limits';

import { examplesOf } from './openapi-examples';

export const OPENAPI_FILE = 'docs/openapi.json';

function json(schema: z.ZodType): object {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
  return { 'application/json': { schema: jsonSchema, examples: examplesOf(schema) } };
}

const body = (content: object): object => ({ required: true, content });
const reply = (description: string, schema: z.ZodType): object => ({
  description,
  content: json(schema),
});
const inPath = (name: string): object => ({
  name,
  in: 'path',
  required: true,
  schema: { type: 'string' },
});

const header = (description: string): object => ({ description, schema: { type: 'string' } });

const askingToWait = (description: string): object => ({
  description,
  headers: {
    'Retry-After': header('Seconds, or a date. The app waits up to two minutes, and calls again.'),
  },
});

const UNAUTHORISED = { 401: { description: 'The token has expired. Nothing was stored.' } };

const list = (operationId: string, item: z.ZodType, parameters: object[] = []): object => ({
  get: {
    operationId,
    parameters: [
      ...parameters,
      { name: 'If-None-Match', in: 'header', ...header('The ETag of the cached list, if any.') },
    ],
    responses: {
      200: {
        ...reply('The whole list, neither wrapped nor paged.', z.array(item).max(MAX_LIST_VALUES)),
        headers: { ETag: header('Optional. With it, an unchanged list is not downloaded again.') },
      },
      304: { description: 'The list still has this ETag.' },
      ...UNAUTHORISED,
    },
  },
});

const upload = (
  subject: 'Report' | 'Expense' | 'Receipt',
  parameters: object[],
  content: object,
  successes: Record<number, object>,
): object => ({
  post: {
    operationId: `send${subject}`,
    parameters: [
      ...parameters,
      {
        name: 'Idempotency-Key',
        in: 'header',
        description: `The ${subject.toLowerCase()}'s id, the same on every try. A server may ignore it.`,
        schema: { type: 'string', format: 'uuid' },
      },
    ],
    requestBody: body(content),
    responses: {
      ...successes,
      ...UNAUTHORISED,
      403: reply('Refused, and not stored. The app also offers a sign-in.', schemas.refusalReply),
      409: reply('It may be stored already. The employee sees the reason.', schemas.refusalReply),
      422: reply('Refused, and not stored. The employee sees the reason.', schemas.refusalReply),
      429: askingToWait('Too many calls. With Retry-After, it counts as not stored.'),
      503: askingToWait('Unavailable. It may be stored.'),
    },
  },
});

const JPEG_FORM = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['file'],
      properties: {
        file: {
          contentMediaType: 'image/jpeg',
          description: `Named <receipt id>.jpg. At most ${MAX_RECEIPT_BYTES} bytes.`,
        },
      },
    },
    encoding: { file: { contentType: 'image/jpeg' } },
  },
};

export const openApiDocument = (): object => ({
  openapi: '3.1.0',
  info: {
    title: 'AP server',
    version: '1.0.0',
    description: 'The calls that the Expenses app makes. ap-api.md has the rules for repeats.',
  },
  security: [{ token: [] }],
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  paths: {
    '/login': {
      post: {
        operationId: 'logIn',
        security: [],
        requestBody: body(json(schemas.loginRequest)),
        responses: {
          200: reply('Signed in.', schemas.loginReply),
          '4XX': reply('Refused. The employee sees the reason, if any.', schemas.refusalReply),
        },
      },
    },
    '/expense-classes': list('listExpenseClasses', listItems.expenseClassItem),
    '/lookups/{elementCode}': list('listElementValues', listItems.lookupItem, [
      inPath('elementCode'),
    ]),
    '/cards': list('listCards', listItems.cardItem),
    '/customers': list('listCustomers', listItems.customerItem),
    '/expense-reports': upload('Report', [], json(schemas.reportRequest), {
      201: reply('The document exists.', schemas.reportReply),
    }),
    '/expense-reports/{serverDocId}/expenses': upload(
      'Expense',
      [inPath('serverDocId')],
      json(schemas.expenseRequest),
      {
        200: reply('As 201, if the body has an id and no sign of failure.', schemas.expenseReply),
        201: reply(
          'Stored, now or by an earlier call with this id. The body is optional.',
          schemas.expenseReply,
        ),
        204: { description: 'As 201.' },
      },
    ),
    '/expenses/{id}/receipts': upload('Receipt', [inPath('id')], JPEG_FORM, {
      201: reply('Stored. The body is optional.', schemas.receiptReply),
    }),
  },
});
