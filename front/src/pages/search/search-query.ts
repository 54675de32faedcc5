import { atom } from "jotai";
import { createContext } from "react";

/** The query of a Library page's search field and results. As an atom, a keystroke renders only those two. */
export const SearchQueryContext = createContext(atom(""));
