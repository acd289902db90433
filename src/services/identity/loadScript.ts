const loadsByUrl = new Map<string, Promise<void>>();

/** Adds the script at `url` to the page once. A call after a failed load retries it. */
export function loadScript(url: string): Promise<void> {
  const load =
    loadsByUrl.get(url) ??
    new Promise<void>((resolve, reject) => {
      const script = document.createElement('script');
      script.src = url;
      script.onload = () => resolve();
      script.onerror = () => {
        loadsByUrl.delete(url);
        script.remove();
        reject(new Error(`The script at ${url} did not load`));
      };
      document.head.append(script);
    });
  loadsByUrl.set(url, load);
  return load;
}
