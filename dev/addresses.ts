export interface DevelopmentAddresses {
  appUrl: string;
  serverUrl: string;
  standInUrl: string;
}

/** The server and the stand-in listen on the two ports after the one that serves the app. */
export function getDevelopmentAddresses(appUrl: string): DevelopmentAddresses {
  const { origin, hostname, port } = new URL(appUrl);
  return {
    appUrl: origin,
    serverUrl: `http://${hostname}:${Number(port) + 1}`,
    standInUrl: `http://${hostname}:${Number(port) + 2}`,
  };
}
