import * as z from 'zod';

import * as listItems from '@/libs/ap/list-items';
import * as schemas from '@/libs/ap/schemas';
import { MAX_LIST_VALUES, MAX_RECEIPT_BYTES } from '@/libs/rules/limits';

export const OPENAPI_FILE = 'docs/openapi.json';

function json(schema: z.ZodType): object {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
  return { 'application/json': { schema: jsonSchema } };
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

const UNAUTHORISED = { 401: { description: 'The token has expired. Nothing was stored.' } };

const list = (operationId: string, item: z.ZodType, parameters: object[] = []): object => ({
  get: {
    operationId,
    parameters,
    responses: {
      200: reply('The whole list.', z.array(item).max(MAX_LIST_VALUES)),
      ...UNAUTHORISED,
    },
  },
});

const upload = (
  subject: 'Report' | 'Expense' | 'Receipt',
  parameters: object[],
  content: object,
  stored: object,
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
      201: stored,
      ...UNAUTHORISED,
      422: reply('Refused, and not stored. The employee sees the reason.', schemas.refusalReply),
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
          401: { description: 'Refused.' },
          403: { description: 'Refused.' },
        },
      },
    },
    '/expense-classes': list('listExpenseClasses', listItems.expenseClassItem),
    '/lookups/{elementCode}': list('listElementValues', listItems.lookupItem, [
      inPath('elementCode'),
    ]),
    '/cards': list('listCards', listItems.cardItem),
    '/customers': list('listCustomers', listItems.customerItem),
    '/expense-reports': upload(
      'Report',
      [],
      json(schemas.reportRequest),
      reply('The document exists.', schemas.reportReply),
    ),
    '/expense-reports/{serverDocId}/expenses': upload(
      'Expense',
      [inPath('serverDocId')],
      json(schemas.expenseRequest),
      reply(
        'Stored, now or by an earlier call with this id. The body is optional.',
        schemas.expenseReply,
      ),
    ),
    '/expenses/{id}/receipts': upload(
      'Receipt',
      [inPath('id')],
      JPEG_FORM,
      reply('Stored.', schemas.receiptReply),
    ),
  },
});
