const net = require('node:net');
const os = require('node:os');

const LOOPBACK_ADDRESS = '127.0.0.1';
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet|wg)/;

/** Returns the IPv4 address by which a phone on the same network reaches this computer. */
function findLanAddress() {
  const lanAddress = Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? LOOPBACK_ADDRESS;
}

function canListen(port, host) {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

/** Tries loopback and the wildcard address, because macOS lets each be bound beside the other. */
async function isPortFree(port) {
  return (await canListen(port, LOOPBACK_ADDRESS)) && canListen(port);
}

function isPortOpen(port) {
  return new Promise((resolve) => {
    const socket = net.connect(port, LOOPBACK_ADDRESS);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

module.exports = { LOOPBACK_ADDRESS, findLanAddress, isPortFree, isPortOpen };
