import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('assistantServer', {
  noModel:
    'The assistant has no language model yet. An administrator can set one under Connections in the console.',
  invalidKey: 'The language model refused the API key. An administrator can correct it in the console.',
  unknownModel:
    'The language model was not found. An administrator can correct its address or name in the console.',
  promptTooLong:
    'This is too long for the language model. Shorten the question or start a new chat. An administrator can also lower the prompt size.',
  questionTooLong: 'The question is too long for the language model. Shorten it.',
  overloaded: 'The language model is busy or over its quota. Try again later.',
  unreachable: "Can't reach the language model. Try again.",
  timedOut: 'The language model took too long to answer. Try again.',
  interrupted: 'The answer was interrupted. Try again.',
  emptyAnswer: 'The language model gave an empty answer. Try again.',
  tooManyAnswers: 'Wait for your other answers to finish, or stop one.',
  nothingFound:
    'I found nothing about this in what you can read. Try other words, or name a person, company or date.',
  modelAnswers: 'The model answers.',
});
