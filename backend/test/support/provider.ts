import { OAuth2Server } from "oauth2-mock-server";

/** A local OpenID Connect provider that signs in whoever `claims` describes, without asking. */
export async function startProvider() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate("RS256");
  await server.start(0, "127.0.0.1");
  const issuer = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = issuer;
  const provider = {
    issuer,
    service: server.service,
    claims: {},
    stop: () => server.stop(),
  };
  server.service.on("beforeTokenSigning", ({ payload }) =>
    Object.assign(payload, provider.claims),
  );
  return provider;
}
