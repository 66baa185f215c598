/** Requests the preview's bundle once, so that no test's timeout includes the first build. */
export default async function buildBundle(config) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, baseURL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundle request returned ${response.status}: ${body}`);
}
