import { createTouchpadRecognizer } from '../../features/remote/utils/touchpadRecognizer.js';
import { parseAddressInput } from '../../utils/ipv4.js';
import { createNameFilter } from '../../utils/nameFilter.js';

const createTouch = (identifier, pageX, pageY) => ({ identifier, pageX, pageY });

describe('parseAddressInput', () => {
    test.each([
        ' 192.168.1.20\n',
        '192,168,1,20',
        '192. 168. 1. 20',
        '192.168.001.020',
        '192.168.1.20.',
        '１９２。１６８。１。２０',
        '192.168.1.20:8060',
        'HTTP://192.168.1.20:8060/query/device-info',
    ])('accepts %j', (text) => {
        expect(parseAddressInput(text)).toEqual({ ip: '192.168.1.20', port: 8060 });
    });

    test.each(['10.0.0.1', '172.16.0.1', '172.31.255.254'])('accepts the private address %s', (ip) => {
        expect(parseAddressInput(`${ip}:8061`)).toEqual({ ip, port: 8061 });
    });

    test.each([
        ['', 'addressFormat'],
        ['192.168.1', 'addressFormat'],
        ['192.168.1.2 0', 'addressFormat'],
        ['192.168.1.20@example.com', 'addressFormat'],
        ['192.168.1.20.example.com', 'addressFormat'],
        ['192.168.1.256', 'addressOctet'],
        ['192.168.1.20:70000', 'addressPort'],
        ['8.8.8.8', 'addressNotPrivate'],
        ['127.0.0.1', 'addressNotPrivate'],
        ['172.15.0.1', 'addressNotPrivate'],
        ['172.32.0.1', 'addressNotPrivate'],
    ])('rejects %j with %s', (text, code) => {
        expect(() => parseAddressInput(text)).toThrow(expect.objectContaining({ code }));
    });
});

test.each([
    [' TELE ', ['Télé 5']],
    ['te\u0301le\u03015', ['Télé 5']],
    ['it’s free', ["It's Free"]],
    ['sport tv', ['Sport.TV+']],
    ['+', ['Sport.TV+']],
    ['7-1', ['Harbor']],
    ['7.', ['Harbor', 'Valley']],
    ['71', ['Valley']],
    ['(.*', []],
])('the filter %j matches %j', (query, expectedNames) => {
    const entries = [
        { name: 'Télé 5' },
        { name: "It's Free" },
        { name: 'Sport.TV+' },
        { number: '7.1', name: 'Harbor' },
        { number: '71', name: 'Valley' },
    ];
    expect(createNameFilter(entries)(query).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
    ['120,0', ['Right', 'Right', 'Right']],
    ['39,0', []],
    ['5,5', ['Select']],
    ['30,0 0,0', []],
    ['0,-30 0,-85', ['Up', 'Up']],
    ['40,25 80,50 120,75', ['Right', 'Right', 'Right']],
    ['45,0 0,0 0,40', ['Right', 'Left', 'Down']],
])('a touch through %s sends %j', (points, expectedKeys) => {
    const keys = [];
    const recognizer = createTouchpadRecognizer((key) => keys.push(key));
    const events = points.split(' ').map((point) => [createTouch(0, ...point.split(',').map(Number))]);
    recognizer.beginTouch([createTouch(0, 0, 0)]);
    events.slice(0, -1).forEach(recognizer.moveTouch);
    recognizer.endTouch([createTouch(1, 300, 300), ...events.at(-1)]);
    expect(keys).toEqual(expectedKeys);
});

test.each([
    [3, ['Back']],
    [200, []],
])('two fingers that travel %i pt send %j', (distance, expectedKeys) => {
    const keys = [];
    const recognizer = createTouchpadRecognizer((key) => keys.push(key));
    recognizer.beginTouch([createTouch(0, 0, 0), createTouch(1, 60, 0)]);
    recognizer.endTouch([createTouch(1, 60, distance)]);
    expect(keys).toEqual(expectedKeys);
});
