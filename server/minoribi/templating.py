"""Loads the Jinja2 templates and the translated texts of a package."""

import tomllib
from collections.abc import Mapping
from importlib.resources import files
from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from minoribi.accounts.models import Language


class TemplateSet:
    """Renders `<package>/templates/` with `<package>/texts/<language>.toml` as `texts`."""

    def __init__(self, package_name: str) -> None:
        self._environment = Environment(
            loader=PackageLoader(package_name),
            autoescape=select_autoescape(),
            undefined=StrictUndefined,
            trim_blocks=True,
            lstrip_blocks=True,
        )
        texts_directory = files(package_name) / "texts"
        self.texts: Mapping[Language, Mapping[str, Any]] = {
            language: tomllib.loads((texts_directory / f"{language}.toml").read_text("utf-8"))
            for language in Language
        }

    def render_template(self, template_name: str, language: Language, **variables: object) -> str:
        template = self._environment.get_template(template_name)
        return template.render(variables, language=language, texts=self.texts[language])
