import type * as native from './leaving';

export const askBeforeLeaving: typeof native.askBeforeLeaving = async (work) => {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  await work.finally(() => window.removeEventListener('beforeunload', ask));
};
