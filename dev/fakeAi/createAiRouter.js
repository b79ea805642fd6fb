import express from 'express';
import isMatch from 'lodash/isMatch.js';
import { composePlan } from './composePlan.js';

/**
 * A chat-completions server whose model is `composePlan`.
 *
 * `POST /replies` queues `{ match, content, finishReason, status }` as the reply to the next request
 * whose input has the fields of `match`.
 */
export function createAiRouter() {
  const queuedReplies = [];
  let planCount = 0;

  function takeReply(input) {
    const index = queuedReplies.findIndex(({ match }) => isMatch(input, match));
    return index === -1
      ? { content: composePlan(input, planCount++) }
      : queuedReplies.splice(index, 1)[0];
  }

  return express
    .Router()
    .use(express.json({ limit: '1mb' }))
    .post('/replies', (request, response) => {
      queuedReplies.push(request.body);
      response.sendStatus(204);
    })
    .post('/chat/completions', (request, response) => {
      const input = JSON.parse(request.body.messages.at(-1).content);
      const { content, finishReason = 'stop', status = 200 } = takeReply(input);
      const message = {
        role: 'assistant',
        content: typeof content === 'string' ? content : JSON.stringify(content),
        refusal: null,
      };
      response
        .status(status)
        .json({ choices: [{ index: 0, finish_reason: finishReason, message }] });
    });
}
