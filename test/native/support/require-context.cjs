/** Babel plugin: replaces Metro's `require.context` with the implementation that expo-router ships for Jest. */
module.exports = ({ template }) => ({
	visitor: {
		CallExpression(path) {
			if (!path.get("callee").matchesPattern("require.context")) return;
			path.replaceWith(template.expression.ast`
				require("expo-router/build/testing-library/require-context-ponyfill")
					.default(require("node:path").join(__dirname, ${path.node.arguments[0]}))
			`);
		},
	},
});
