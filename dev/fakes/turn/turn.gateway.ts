import type { TurnGateway } from '../../../functions/src/gateways/turn.gateway';

/** Devices on one computer or one Wi-Fi network connect directly, without a TURN server. */
export const directTurnGateway: TurnGateway = {
  createIceConfiguration: () => ({ iceServers: [], iceTransportPolicy: 'all' }),
};
