"""Production entry point of the Celery worker and scheduler."""
