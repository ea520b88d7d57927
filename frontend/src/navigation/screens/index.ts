// Each screen is exported under its name in routes.ts.

// Signing in

// Home and profile

// Recording

// Trips

// Sharing

// Routes

// Import

// Garage

// Account and public pages

export {};
