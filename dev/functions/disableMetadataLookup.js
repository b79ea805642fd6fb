// The emulator sets K_SERVICE, which makes google-auth-library request the cloud metadata address
// even when METADATA_SERVER_DETECTION is "none".
process.env.METADATA_SERVER_DETECTION = 'none';
delete process.env.K_SERVICE;
