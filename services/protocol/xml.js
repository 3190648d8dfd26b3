import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { ResponseError } from '../../utils/errors.js';
import { collapseWhitespace, splitTypableCharacters } from '../../utils/text.js';

// Values stay strings: channel "7.10" and model "100005844" are not numbers.
const parser = new XMLParser({ ignoreAttributes: false, parseTagValue: false, htmlEntities: true });

/** Returns the content of the root element, which must be named `rootName`. Throws ResponseError otherwise. */
export function parseXmlRoot(xml, rootName) {
    const source = xml.trim();
    const createError = (reason) => new ResponseError('invalidResponse', `Expected <${rootName}>: ${reason}`);
    if (source === '') throw createError('the body is empty');
    // Devices send no DTD, and rejecting one rules out entity expansion.
    if (/<!(DOCTYPE|ENTITY)/i.test(source)) throw createError('the body has a document type declaration');
    if (XMLValidator.validate(source) !== true) throw createError('the body is not well-formed XML');
    let root;
    try {
        root = parser.parse(source)[rootName];
    } catch {
        throw createError('the XML parser rejected the body');
    }
    if (root === undefined || Array.isArray(root)) throw createError('the root element differs');
    return root;
}

/** Returns the text of an element or attribute, or '' if it is absent. */
export function getText(node) {
    const text = typeof node === 'object' ? node['#text'] : node;
    return typeof text === 'string' ? splitTypableCharacters(collapseWhitespace(text)).join('') : '';
}

/** Returns the children of `parent` named `name`. Throws ResponseError if there are more than `maxCount`. */
export function getChildren(parent, name, maxCount) {
    const children = [parent[name] ?? []].flat();
    if (children.length > maxCount) {
        throw new ResponseError('responseTooLarge', `<${name}> count ${children.length} exceeds ${maxCount}`);
    }
    return children;
}
