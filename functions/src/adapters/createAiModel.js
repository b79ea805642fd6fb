import { z } from 'zod';
import { createError } from '../core/createError.js';

export const AI_TIMEOUT_MS = 55_000;
// Reasoning tokens count against this limit too.
const MAX_COMPLETION_TOKENS = 12_000;
const HTTP_TOO_MANY_REQUESTS = 429;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
      }),
    )
    .min(1),
});

function createInvalidReplyError(message) {
  return createError('unavailable', 'ai_invalid_reply', message);
}

function parseJson(text, schema, subject) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw createInvalidReplyError(`${subject} is not JSON of the expected schema`);
  }
}

function parseCompletion(responseText, replySchema) {
  const [choice] = parseJson(responseText, completionSchema, 'The response body').choices;
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw createError('failed-precondition', 'ai_refused', 'The model refused the request');
  }
  if (choice.finish_reason !== 'stop') {
    throw createInvalidReplyError(`finish_reason must be stop, received ${choice.finish_reason}`);
  }
  return parseJson(choice.message.content, replySchema, 'message.content');
}

/** A client of the chat-completions protocol. Every failure is a callable error with a reason. */
export function createAiModel(settings, { timeoutMs = AI_TIMEOUT_MS } = {}) {
  const { AI_BASE_URL: baseUrl, AI_API_KEY: apiKey, AI_MODEL: model } = settings;

  async function postCompletionRequest(body) {
    try {
      const response = await fetch(`${baseUrl}/chat/completions`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(apiKey && { authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { status: response.status, text: await response.text() };
    } catch (error) {
      throw error.name === 'TimeoutError'
        ? createError('deadline-exceeded', 'ai_timeout', `No completion within ${timeoutMs} ms`)
        : createError(
            'unavailable',
            'ai_unavailable',
            `The completion request failed: ${error.cause?.code ?? error.name}`,
          );
    }
  }

  return {
    /**
     * Resolves to the reply as parsed by the zod `replySchema`. `input` is sent as JSON in a message
     * of its own, so none of its text becomes part of `instructions`.
     */
    async generateObject({ instructions, input, replyName, replySchema }) {
      if (!baseUrl || !model) {
        throw createError(
          'failed-precondition',
          'ai_not_configured',
          'AI_BASE_URL and AI_MODEL must be set',
        );
      }
      const { $schema, ...schema } = z.toJSONSchema(replySchema);
      const { status, text } = await postCompletionRequest({
        model,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(input) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: replyName, strict: true, schema },
        },
        max_completion_tokens: MAX_COMPLETION_TOKENS,
      });
      // An exhausted balance also has status 429, and waiting does not resolve it.
      if (status === HTTP_TOO_MANY_REQUESTS && !text.includes('insufficient_quota')) {
        throw createError('unavailable', 'ai_busy', 'The model rate-limited the request');
      }
      if (status !== 200) {
        throw createError('unavailable', 'ai_unavailable', `The model returned HTTP ${status}`);
      }
      return parseCompletion(text, replySchema);
    },
  };
}
