// Reads a JSON array of sources in the language of the first argument, and prints for each of them
// whether tree-sitter finds a syntax error.
const { json } = require('node:stream/consumers');

const { Language, Parser } = require('web-tree-sitter');

async function detectSyntaxErrors(language) {
  await Parser.init();
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  const sources = await json(process.stdin);
  console.log(JSON.stringify(sources.map((source) => parser.parse(source).rootNode.hasError)));
}

void detectSyntaxErrors(process.argv[2]);
