/** Reads the JSON that a developer or a test stored in localStorage under "preview.<name>". */
export function readPreviewSetting<Value>(name: string, defaultValue: Value): Value {
  const json = localStorage.getItem(`preview.${name}`);
  return json === null ? defaultValue : (JSON.parse(json) as Value);
}
