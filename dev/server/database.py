"""Creates or drops the database named by DATABASE_URL: `database.py create|drop`."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        sys.exit(f"PostgreSQL is unreachable at DATABASE_URL: {str(error).splitlines()[0]}")


def create_database(connection: psycopg.Connection, name: str) -> None:
    if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(connection: psycopg.Connection, name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
    connection.execute(statement)


if __name__ == "__main__":
    run_command = {"create": create_database, "drop": drop_database}[sys.argv[1]]
    url = os.environ["DATABASE_URL"]
    with connect_to_maintenance_database(url) as maintenance_connection:
        run_command(maintenance_connection, str(conninfo_to_dict(url)["dbname"]))
