/** The part of a Cloud Functions parameter or secret that adapters use. */
export interface Parameter {
  name: string;
  value: () => string;
}

/** Values exist only while a function runs, so call this per request and not at load. */
export function readParameter(parameter: Parameter): string {
  const value = parameter.value().trim();
  if (value === '') throw new Error(`Parameter ${parameter.name} is not set`);
  return value;
}
