import { randomUUID } from "node:crypto";

export function testSession(name = "rider") {
  return {
    accessToken: `access-${name}`,
    refreshToken: `refresh-${name}`,
    user: {
      id: randomUUID(),
      email: `${name}@example.com`,
      createdAt: new Date().toISOString(),
      hasProfile: false,
    },
  };
}
