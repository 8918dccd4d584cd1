import type { ProviderId, SummaryModel } from '../api/summaryApi';

/** Not loaded from the server, so that keys can be managed and summaries read offline. */
export const PROVIDER_NAMES: Record<ProviderId, string> = {
  openai: 'OpenAI',
  anthropic: 'Anthropic',
  gemini: 'Gemini',
  mistral: 'Mistral',
  openrouter: 'OpenRouter',
  groq: 'Groq',
  deepseek: 'DeepSeek',
};

export const PROVIDER_IDS = Object.keys(PROVIDER_NAMES) as ProviderId[];

/** Returns the first model if the provider does not list `preferredId`. */
export function chooseModel(
  models: SummaryModel[],
  preferredId: string | undefined,
): SummaryModel | undefined {
  return models.find(({ id }) => id === preferredId) ?? models[0];
}
