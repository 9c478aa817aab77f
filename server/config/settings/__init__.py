"""Production settings. Every deployment-specific value comes from the environment."""

from config.settings.api import *
from config.settings.base import *
from config.settings.jobs import *
from config.settings.providers import *
